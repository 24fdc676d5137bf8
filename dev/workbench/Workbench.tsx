import {useState, type CSSProperties, type ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {accents, darkColors, lightColors} from '../../src/design/tokens';
import type {Environment, RunningDevice} from '../environment';
import type {LaunchOptions} from '../launchOptions';
import {AppPanel} from './AppPanel';
import {CloudPanel} from './CloudPanel';
import {FRAME_SIZES, isTabletSize} from './frameSizes';
import {HostPanel} from './HostPanel';
import {MidiPanel} from './MidiPanel';
import {ShellWindows} from './ShellWindows';

interface WorkbenchProps {
  environment: Environment;
  options: LaunchOptions;
}

/** Returns the app's colour tokens as CSS custom properties. */
function useColorVariables(): CSSProperties {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const entries = Object.entries({...colors, switchOn: accents.success});
  return Object.fromEntries(
    entries.map(([name, color]) => [`--${name}`, color]),
  );
}

/** The app's windows beside the control panels. In a phone-sized browser the app fills it. */
export function Workbench({environment, options}: WorkbenchProps): ReactNode {
  const {shell} = environment;
  const browserSize = useWindowDimensions();
  const colorVariables = useColorVariables();
  const [secondDevice, setSecondDevice] = useState<RunningDevice | null>(null);
  const [frameSize, setFrameSize] = useState(
    options.isPlugin ? FRAME_SIZES.phoneLandscape : FRAME_SIZES.phone,
  );
  const isFilling = options.isFilling || !isTabletSize(browserSize);

  return (
    <div className="workbench" data-filling={isFilling} style={colorVariables}>
      <main className="stage">
        <ShellWindows
          shell={shell}
          size={isFilling ? browserSize : frameSize}
        />
        {!isFilling && secondDevice && (
          <ShellWindows shell={secondDevice.shell} size={frameSize} />
        )}
      </main>
      {!options.isFilling && (
        <aside className="sidebar" aria-label="Workbench" hidden={isFilling}>
          <h1>Workbench</h1>
          <AppPanel
            environment={environment}
            isPlugin={options.isPlugin}
            frameSize={frameSize}
            onFrameSizeChange={setFrameSize}
          />
          {'updateTransport' in shell && <HostPanel host={shell} />}
          <CloudPanel
            environment={environment}
            secondDevice={secondDevice}
            onSecondDeviceChange={setSecondDevice}
          />
          <MidiPanel environment={environment} />
        </aside>
      )}
    </div>
  );
}
