import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BarChart from './components/BarChart';
import DatePicker from './components/DatePicker';
import HtmlView from './components/HtmlView';
import PdfView from './components/PdfView';
import SignaturePad from './components/SignaturePad';
import {connectivity} from './connectivity';
import {device} from './device';
import {documentPicker} from './documentPicker';
import {createFileStore} from './fileStore';
import {imagePicker} from './imagePicker';
import {createNotifier} from './notifier';
import {sharing} from './sharing';

/** Returns the adapters that are the same in production and development. */
export function createBrowserAdapters() {
  return {
    clock: {now: Date.now},
    // Backed by IndexedDB, where `setMany` is one transaction.
    storage: createAsyncStorage('crewslip'),
    fileStore: createFileStore(),
    connectivity,
    device,
    documentPicker,
    imagePicker,
    notifier: createNotifier(),
    sharing,
    components: {BarChart, DatePicker, HtmlView, PdfView, SignaturePad},
  };
}
