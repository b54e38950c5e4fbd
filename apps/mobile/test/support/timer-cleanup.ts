// Libraries leave timers behind when they are unmounted. One that fires after its file has ended fails the next file.
const startTimer = setTimeout;
const timers = [];

globalThis.setTimeout = (...parameters) => {
  const timer = startTimer(...parameters);
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
