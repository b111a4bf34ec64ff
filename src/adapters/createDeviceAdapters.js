import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BarChart from './components/BarChart';
import DatePicker from './components/DatePicker';
import HtmlView from './components/HtmlView';
import PdfView from './components/PdfView';
import SignaturePad from './components/SignaturePad';
import {createConnectivity} from './connectivity';
import {device} from './device';
import {documentPicker} from './documentPicker';
import {fileStore} from './fileStore';
import {imagePicker} from './imagePicker';
import {createNotifier} from './notifier';
import {sharing} from './sharing';

/** Returns the adapters that release and debug builds have in common. */
export function createDeviceAdapters({serverUrl}) {
  return {
    clock: {now: Date.now},
    // A named instance runs `setMany` in one SQLite transaction. The package's
    // default export writes separate files on iOS, which is not atomic.
    storage: createAsyncStorage('crewslip'),
    connectivity: createConnectivity({serverUrl}),
    imagePicker,
    documentPicker,
    fileStore,
    notifier: createNotifier(),
    sharing,
    device,
    components: {BarChart, DatePicker, HtmlView, PdfView, SignaturePad},
  };
}
