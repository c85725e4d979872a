import Feather from 'lucide-react-native/icons/feather';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Glyph } from '../../ui';
import type { ExportSource } from './run-import';

interface ExportGuide {
  glyph: Glyph;
  fileTypes: string;
  steps: string[];
}

export const EXPORT_GUIDES: Record<ExportSource, ExportGuide> = {
  chatgpt: {
    glyph: MessageCircle,
    fileTypes: '.zip',
    steps: [
      'In ChatGPT, open Settings, then Data controls.',
      'Choose Export data and confirm.',
      'Download the .zip from the email that follows, and pick it here as it is.',
    ],
  },
  claude: {
    glyph: Feather,
    fileTypes: '.zip or .json',
    steps: [
      'In Claude on the web, open Settings, then Privacy.',
      'Choose Export data, and open the link in the email that follows.',
      'Pick the .zip here. If the link gives you a list of files, download conversations-000.zip from it.',
    ],
  },
  gemini: {
    glyph: Sparkles,
    fileTypes: '.zip or .json',
    steps: [
      'At takeout.google.com, choose Deselect all.',
      'Tick My Activity. The product named Gemini holds no chats.',
      'Under All activity data included, leave only Gemini Apps.',
      'Create the export and pick its .zip here. HTML and JSON both work.',
    ],
  },
};
