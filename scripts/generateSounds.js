/** Synthesizes the feedback sounds into assets/sounds/ as 16-bit mono WAV files. */
const fs = require('node:fs');
const path = require('node:path');
const { WaveFile } = require('wavefile');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;
const PEAK_AMPLITUDE = 0.3;
const ATTACK_SECONDS = 0.008;
const OVERTONE_AMPLITUDE = 0.15;

/** Each note glides linearly from `startHz` to `endHz`. */
const NOTES_BY_SOUND = {
  // A rising fourth.
  save: [
    { startSeconds: 0, durationSeconds: 0.2, startHz: 784, endHz: 784 },
    { startSeconds: 0.085, durationSeconds: 0.3, startHz: 1047, endHz: 1047 },
  ],
  // One falling note.
  delete: [{ startSeconds: 0, durationSeconds: 0.24, startHz: 620, endHz: 330 }],
  // Three chirps.
  shake: [
    { startSeconds: 0, durationSeconds: 0.09, startHz: 1400, endHz: 2100 },
    { startSeconds: 0.1, durationSeconds: 0.09, startHz: 1500, endHz: 2300 },
    { startSeconds: 0.21, durationSeconds: 0.17, startHz: 2200, endHz: 1600 },
  ],
};

/** The envelope starts and ends at zero, which prevents clicks. */
function getNoteAmplitude({ startSeconds, durationSeconds, startHz, endHz }, timeSeconds) {
  const elapsedSeconds = timeSeconds - startSeconds;
  const progress = elapsedSeconds / durationSeconds;
  if (progress < 0 || progress > 1) {
    return 0;
  }
  const meanHz = startHz + ((endHz - startHz) * progress) / 2;
  const phase = 2 * Math.PI * meanHz * elapsedSeconds;
  const envelope = Math.min(elapsedSeconds / ATTACK_SECONDS, 1) * (1 - progress) ** 3;
  return envelope * (Math.sin(phase) + OVERTONE_AMPLITUDE * Math.sin(2 * phase));
}

function renderSamples(notes) {
  const endSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const amplitudes = Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const gain = (PEAK_AMPLITUDE * MAX_SAMPLE_VALUE) / Math.max(...amplitudes.map(Math.abs));
  return amplitudes.map((amplitude) => Math.round(amplitude * gain));
}

for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', renderSamples(notes));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}
