// Testing Library's own hook first waits outside `act`, where the app's timers would still update it.
// Hooks run in the order of their making, so this is imported ahead of that library.
afterEach(() => require('@testing-library/react-native').cleanupAsync());
