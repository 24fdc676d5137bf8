import {useState, type ReactNode} from 'react';
import {decodeAudioFile, type AudioFile} from '../audio/audioSource';
import type {Environment} from '../environment';
import {ErrorRow, Panel, SelectRow} from './controls';
import {FRAME_SIZES, type Size} from './frameSizes';
import {reloadWithFlag} from './urlFlags';

const SHELL_OPTIONS = [
  {label: 'Standalone', value: false},
  {label: 'Plugin', value: true},
];

const FRAME_OPTIONS = [
  {label: 'Automatic', value: null},
  ...Object.values(FRAME_SIZES).map(size => ({
    label: `${size.width} × ${size.height}`,
    value: size,
  })),
];

function AudioFileRow({environment}: {environment: Environment}): ReactNode {
  const [fileName, setFileName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function applyAudioFile(audioFile: AudioFile | null): void {
    environment.shell.setAudioFile(audioFile);
    setFileName(audioFile?.name ?? null);
    setErrorMessage(null);
  }

  function openFile(file: File | undefined): void {
    if (file) {
      decodeAudioFile(environment.context, file).then(applyAudioFile, () =>
        setErrorMessage(`This browser cannot play “${file.name}”.`),
      );
    }
  }

  if (fileName !== null) {
    return (
      <div className="row">
        <span className="truncated">{fileName}</span>
        <button onClick={() => applyAudioFile(null)}>Eject</button>
      </div>
    );
  }
  return (
    <>
      <label className="row">
        Audio file
        <span className="button">Choose…</span>
        <input
          type="file"
          accept="audio/*"
          onChange={event => openFile(event.target.files?.[0])}
        />
      </label>
      <ErrorRow message={errorMessage} />
    </>
  );
}

interface AppPanelProps {
  environment: Environment;
  isPlugin: boolean;
  /** Null fits the frame to the browser window. */
  frameSize: Size | null;
  onFrameSizeChange: (size: Size | null) => void;
}

/** How the app runs, its frame, and the audio that it processes. */
export function AppPanel({
  environment,
  isPlugin,
  frameSize,
  onFrameSizeChange,
}: AppPanelProps): ReactNode {
  return (
    <Panel title="App">
      <SelectRow
        label="Run as"
        options={SHELL_OPTIONS}
        value={isPlugin}
        onChange={isSet => reloadWithFlag('plugin', isSet)}
      />
      <SelectRow
        label="Frame size"
        options={FRAME_OPTIONS}
        value={frameSize}
        onChange={onFrameSizeChange}
      />
      <AudioFileRow environment={environment} />
    </Panel>
  );
}
