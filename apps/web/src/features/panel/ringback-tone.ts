/** Singapore's ringing tone: two short bursts, every three seconds. */
const FREQUENCY_HZ = 425;
const BURST_OFFSETS_SECONDS = [0, 0.6];
const BURST_SECONDS = 0.4;
const CYCLE_MS = 3000;
const START_DELAY_MS = 400;
const VOLUME = 0.12;

/** Plays until the returned function is called. */
export function startRingbackTone(): () => void {
  let context: AudioContext | undefined;
  let timer = setTimeout(function playCycle() {
    context ??= new AudioContext();
    for (const offset of BURST_OFFSETS_SECONDS) {
      const oscillator = new OscillatorNode(context, { frequency: FREQUENCY_HZ });
      oscillator.connect(new GainNode(context, { gain: VOLUME })).connect(context.destination);
      oscillator.start(context.currentTime + offset);
      oscillator.stop(context.currentTime + offset + BURST_SECONDS);
    }
    timer = setTimeout(playCycle, CYCLE_MS);
  }, START_DELAY_MS);
  return () => {
    clearTimeout(timer);
    void context?.close();
  };
}
