// Synthesises assets/chime.wav: two sine notes, a rising fifth, with exponential decay.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { WaveFile } = require('wavefile');

const CHIME_PATH = path.join(__dirname, '../assets/chime.wav');
const SAMPLE_RATE_HZ = 44100;
const CHANNEL_COUNT = 1;
const MAX_16_BIT_SAMPLE = 32767;

const DURATION_S = 0.7;
/** The linear attack and fade-out prevent clicks at a note's start and at the end of the file. */
const ATTACK_S = 0.012;
const FADE_OUT_S = 0.15;
const DECAY_TIME_CONSTANT_S = 0.16;
/** Amplitudes are fractions of full scale. */
const FUNDAMENTAL_AMPLITUDE = 0.2;
const SECOND_HARMONIC_AMPLITUDE = 0.03;

/** E5 and B5. A phone's loudspeaker reproduces little below about 500 Hz. */
const NOTES = [
  { startS: 0, frequencyHz: 659.26 },
  { startS: 0.11, frequencyHz: 987.77 },
];

function computeNoteValue({ startS, frequencyHz }, timeS) {
  const elapsedS = timeS - startS;
  if (elapsedS < 0) return 0;
  const envelope = Math.min(1, elapsedS / ATTACK_S) * Math.exp(-elapsedS / DECAY_TIME_CONSTANT_S);
  const phaseRad = 2 * Math.PI * frequencyHz * elapsedS;
  const fundamental = FUNDAMENTAL_AMPLITUDE * Math.sin(phaseRad);
  const secondHarmonic = SECOND_HARMONIC_AMPLITUDE * Math.sin(2 * phaseRad);
  return envelope * (fundamental + secondHarmonic);
}

function computeSample(timeS) {
  const noteSum = NOTES.reduce((sum, note) => sum + computeNoteValue(note, timeS), 0);
  const fadeOutGain = Math.min(1, (DURATION_S - timeS) / FADE_OUT_S);
  return Math.round(noteSum * fadeOutGain * MAX_16_BIT_SAMPLE);
}

const sampleCount = Math.round(DURATION_S * SAMPLE_RATE_HZ);
const samples = Array.from({ length: sampleCount }, (_, index) =>
  computeSample(index / SAMPLE_RATE_HZ)
);
const waveFile = new WaveFile();
waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, '16', samples);
writeFileSync(CHIME_PATH, waveFile.toBuffer());
