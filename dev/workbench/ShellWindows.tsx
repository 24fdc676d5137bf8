import {useMemo, type ReactNode} from 'react';
import {useStore} from 'zustand';
import App from '../../App';
import type {AppWindow, Shell} from '../shells/shell';
import {isTabletSize, type Size} from './frameSizes';

interface AppFrameProps {
  appWindow: AppWindow;
  size: Size;
}

function AppFrame({appWindow, size}: AppFrameProps): ReactNode {
  const {width, height} = size;
  const isTablet = isTabletSize(size);
  const services = useMemo(
    () => ({...appWindow.services, isTablet}),
    [appWindow.services, isTablet],
  );
  return (
    <section className="window" aria-label={appWindow.title}>
      <div className="frame" style={{width, height}}>
        {/* A real device never changes between phone and tablet while the app is mounted. */}
        <App key={String(isTablet)} services={services} />
      </div>
    </section>
  );
}

interface ShellWindowsProps {
  shell: Shell;
  size: Size;
}

/** Mounts one `<App>` for each open window of `shell`. */
export function ShellWindows({shell, size}: ShellWindowsProps): ReactNode {
  const windows = useStore(shell.state, state => state.windows);
  return windows
    .filter(({isOpen}) => isOpen)
    .map(appWindow => (
      <AppFrame key={appWindow.id} appWindow={appWindow} size={size} />
    ));
}
