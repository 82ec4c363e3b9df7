import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { TRoutes } from '@/lib/types/TRoutes';

/** The stack of screens. This Week always lies at its bottom, so `goBack` leads somewhere. */
const useRouter = (): StackNavigationProp<TRoutes> => useNavigation<StackNavigationProp<TRoutes>>();

export default useRouter;
