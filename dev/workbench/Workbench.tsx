import {useState, type CSSProperties, type ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {accents, darkColors, lightColors} from '../../src/design/tokens';
import type {Environment, RunningDevice} from '../environment';
import type {LaunchOptions} from '../launchOptions';
import {AppPanel} from './AppPanel';
import {CloudPanel} from './CloudPanel';
import {FRAME_SIZES, isTabletSize, type Size} from './frameSizes';
import {HostPanel} from './HostPanel';
import {MidiPanel} from './MidiPanel';
import {ShellWindows} from './ShellWindows';

/** The room that the sidebar, the stage's padding and a window's title take in layout.css. */
const RESERVED_SIZE = {width: 388, height: 48};

interface WorkbenchProps {
  environment: Environment;
  options: LaunchOptions;
}

/** Returns a phone's size, reduced where the stage is smaller. */
function getAutomaticSize(browserSize: Size, isPlugin: boolean): Size {
  const size = isPlugin ? FRAME_SIZES.phoneLandscape : FRAME_SIZES.phone;
  const stageWidth = Math.max(
    FRAME_SIZES.smallPhone.width,
    browserSize.width - RESERVED_SIZE.width,
  );
  return {
    width: Math.min(size.width, stageWidth),
    height: Math.min(size.height, browserSize.height - RESERVED_SIZE.height),
  };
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
  const [chosenSize, setChosenSize] = useState<Size | null>(null);
  const frameSize =
    chosenSize ?? getAutomaticSize(browserSize, options.isPlugin);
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
            frameSize={chosenSize}
            onFrameSizeChange={setChosenSize}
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
