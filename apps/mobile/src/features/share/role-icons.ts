import type { LinkRole } from '@meanwhile/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';

export const ROLE_ICONS: Record<LinkRole, LucideIcon> = { view: Eye, edit: Pencil };
