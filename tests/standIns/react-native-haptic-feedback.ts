import { onPhoneReset } from '../support/phone';

export const trigger = jest.fn();
onPhoneReset(() => trigger.mockClear());
