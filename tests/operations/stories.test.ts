import { createStories } from '@/operations/createStories';
import { getPurchase } from '@/storage/purchasesStorage';

import { openTestServices, seedEntry } from '../support/diary';

const DAY = '2027-01-05';

test('the database answers while a card still waits for its files', async () => {
  const services = await openTestServices();
  await seedEntry(services, DAY);
  const { photoFiles } = services.device;
  // The file is found only once the database has answered another question.
  const getUri = async (...wanted) => {
    await services.database.read((sql) => getPurchase(sql, '2027-01-03'));
    return photoFiles.getUri(...wanted);
  };
  const device = { ...services.device, photoFiles: { ...photoFiles, getUri } };

  const [story] = await createStories({ ...services, device }, DAY, DAY, 6);
  expect(story.photos).toHaveLength(1);
});
