import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';

import type { IconAppearance } from '../ui/icon-tile';

export const BACKUP_APPEARANCE: IconAppearance = { icon: Download, tone: 'accent' };
export const RESTORE_APPEARANCE: IconAppearance = { icon: ArchiveRestore, tone: 'fluid' };
export const IMPORT_APPEARANCE: IconAppearance = { icon: FileInput, tone: 'medication' };
