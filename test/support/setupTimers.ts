beforeEach(() => {
  // Promise jobs and I/O callbacks stay real, because sql.js and audio rendering depend on them.
  jest.useFakeTimers({
    now: new Date('2027-01-07T18:00:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
