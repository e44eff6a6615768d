import {WaveFile} from 'wavefile';
import {createSine} from '../../signal/generators';
import {measureAmplitudeAt} from '../support/audio';
import {expect, test} from '../support/fixtures';

const FILE_SAMPLE_RATE = 44100;
const LEFT_HZ = 300;
const RIGHT_HZ = 700;

function createStereoWav() {
  const wav = new WaveFile();
  const channels = [LEFT_HZ, RIGHT_HZ].map(frequencyHz =>
    createSine(frequencyHz, 0.5, 1, FILE_SAMPLE_RATE),
  );
  wav.fromScratch(2, FILE_SAMPLE_RATE, '32f', channels);
  return wav.toBuffer();
}

async function dropFile(page, name, bytes) {
  const dataTransfer = await page.evaluateHandle(
    file => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.bytes], file.name));
      return transfer;
    },
    {name, bytes},
  );
  await page.dispatchEvent('body', 'drop', {dataTransfer});
}

async function expectFileAmplitudes(rig, expectedAmplitudes) {
  await expect
    .poll(async () => {
      const capture = await rig.captureAudio(0.5);
      return [LEFT_HZ, RIGHT_HZ].map(frequencyHz => measureAmplitudeAt(capture, frequencyHz));
    })
    .toEqual(expectedAmplitudes.map(amplitude => expect.closeTo(amplitude)));
}

test.beforeEach(({rig}) => rig.launchApp());

test('a dropped stereo file plays on the two channels of the interface', async ({page, rig}) => {
  await page.getByTestId('bypass').click();

  await dropFile(page, 'stereo.wav', createStereoWav());
  await expectFileAmplitudes(rig, [0.5, 0]);

  await page.getByTestId('tab-sources').click();
  await page.getByTestId('input-interface-2').click();
  await expectFileAmplitudes(rig, [0, 0.5]);
});

test('a file that is not audio is named in an error, and the riff continues', async ({
  page,
  rig,
}) => {
  const file = {name: 'notes.wav', mimeType: 'audio/wav', buffer: Buffer.from('not audio')};

  await page.getByTestId('rig-file').setInputFiles(file);

  await expect(page.getByTestId('rig-signal-note')).toContainText('“notes.wav” could not be read');
  await rig.expectSound();
});

test('a microphone that the browser refuses is reported, and the riff continues', async ({
  page,
  rig,
}) => {
  await page.getByTestId('rig-signal-microphone').click();

  await expect(page.getByTestId('rig-signal-note')).toContainText('could not be opened');
  await rig.expectSound();
});

test('a webcam that the browser refuses is reported', async ({page}) => {
  await page.getByTestId('rig-hand-source-webcam').click();
  await page.getByTestId('mode-camera').click();

  await expect(page.getByTestId('rig-hand-note')).toContainText('could not be used');
});
