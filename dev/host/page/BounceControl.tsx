import {useEffect, useState, type ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {bounceTrack} from '../bounce';
import type {Track} from '../track';

const CHECKSUM_DISPLAY_LENGTH = 8;

/** The file is named by its checksum, so that two bounces can be compared at a glance. */
export function BounceControl({track}: {track: Track}): ReactElement {
  const [progress, setProgress] = useState<number | null>(null);
  const [download, setDownload] = useState<{url: string; fileName: string} | null>(null);
  useEffect(() => (download ? () => URL.revokeObjectURL(download.url) : undefined), [download]);

  async function startBounce(): Promise<void> {
    setProgress(0);
    const {wavFile, checksum} = await bounceTrack(track, setProgress);
    const fileName = `${checksum.slice(0, CHECKSUM_DISPLAY_LENGTH)}.wav`;
    setDownload({url: URL.createObjectURL(wavFile), fileName});
    setProgress(null);
  }

  if (progress !== null) {
    return <progress aria-label="Bounce" value={progress} />;
  }
  return (
    <>
      {download && (
        <a href={download.url} download={download.fileName} data-testid="track-bounce-file">
          {download.fileName}
        </a>
      )}
      <Button label="Bounce the riff" testId="track-bounce" onClick={startBounce} />
    </>
  );
}
