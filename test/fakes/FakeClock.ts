export class FakeClock {
  constructor(startTime) {
    this.timeMs = new Date(startTime).getTime();
  }

  getCurrentTime = () => new Date(this.timeMs);

  advanceTime(ms) {
    this.timeMs += ms;
  }
}
