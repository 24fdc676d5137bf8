import {createRoot} from 'react-dom/client';
import {startEnvironment} from './environment';
import {parseLaunchOptions} from './launchOptions';
import {ErrorRow} from './workbench/controls';
import {Workbench} from './workbench/Workbench';
import './workbench/fonts.css';
import './workbench/layout.css';
import './workbench/controls.css';

const root = createRoot(document.getElementById('root')!);

async function startWorkbench(): Promise<void> {
  const options = parseLaunchOptions(window.location.search);
  window.gatefold = await startEnvironment(options);
  root.render(<Workbench environment={window.gatefold} options={options} />);
}

startWorkbench().catch(error => {
  root.render(<ErrorRow message={String(error)} />);
  reportError(error);
});
