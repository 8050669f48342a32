// One by one: importing from the package root bundles every icon.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sigma from 'lucide-react-native/icons/sigma';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  book: BookOpen,
  calendar: Calendar,
  check: CircleCheck,
  circle: CircleDashed,
  close: X,
  down: ChevronDown,
  flask: FlaskConical,
  gear: Settings,
  globe: Globe,
  house: House,
  landmark: Landmark,
  left: ChevronLeft,
  list: List,
  minus: Minus,
  plus: Plus,
  right: ChevronRight,
  sigma: Sigma,
  swap: ArrowLeftRight,
  tick: Check,
  trash: Trash,
  trend: TrendingUp,
  up: ChevronUp,
  warning: TriangleAlert
};

export type IconName = keyof typeof ICONS;
