import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {createApp} from '../App';
import {createAppModules} from './appModules';
import {RigPage} from './page/RigPage';
import {createRig} from './rig';
import {createScriptInterface} from './scriptInterface';
import './styles/index.css';

// The default on iOS. Without it, inactive tabs stay laid out and focusable.
enableScreens();

const rig = await createRig();
const App = createApp(createAppModules(rig));
window.rig = createScriptInterface(rig);

createRoot(document.getElementById('root')!).render(
  <RigPage rig={rig}>
    <App />
  </RigPage>,
);
