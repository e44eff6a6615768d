import {createRoot} from 'react-dom/client';
import {createExtension} from '@/extension/createExtension';
import {createPluginHostAdapter} from '../../libs/teyura-extension/src/pluginHostAdapter';
import {createBrowserStorage} from '../system/storage';
import {createExtensionModule} from './extensionModule';
import {createHost} from './host';
import {HostPage} from './page/HostPage';
import {createHostScriptInterface} from './scriptInterface';
import '../styles/index.css';
import './host.css';

const host = await createHost();
const Extension = createExtension({
  host: createPluginHostAdapter(createExtensionModule(host)),
  motion: host.motion.module,
  storage: createBrowserStorage(host.faults),
});
await host.addTrack({isPanelOpen: true});
window.host = createHostScriptInterface(host);

createRoot(document.getElementById('root')!).render(<HostPage host={host} Extension={Extension} />);
