import Airplane from 'iconsax-react-nativejs/dist/esm/Airplane';
import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import ArrowDown from 'iconsax-react-nativejs/dist/esm/ArrowDown';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import ArrowRotateRight from 'iconsax-react-nativejs/dist/esm/ArrowRotateRight';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import Brush2 from 'iconsax-react-nativejs/dist/esm/Brush2';
import Cake from 'iconsax-react-nativejs/dist/esm/Cake';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Card from 'iconsax-react-nativejs/dist/esm/Card';
import Chart2 from 'iconsax-react-nativejs/dist/esm/Chart2';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cloud from 'iconsax-react-nativejs/dist/esm/Cloud';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Code from 'iconsax-react-nativejs/dist/esm/Code';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import Crown1 from 'iconsax-react-nativejs/dist/esm/Crown1';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import EmojiHappy from 'iconsax-react-nativejs/dist/esm/EmojiHappy';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Forbidden2 from 'iconsax-react-nativejs/dist/esm/Forbidden2';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Hospital from 'iconsax-react-nativejs/dist/esm/Hospital';
import ImportCurve from 'iconsax-react-nativejs/dist/esm/ImportCurve';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import LampCharge from 'iconsax-react-nativejs/dist/esm/LampCharge';
import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import Lifebuoy from 'iconsax-react-nativejs/dist/esm/Lifebuoy';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import MagicStar from 'iconsax-react-nativejs/dist/esm/MagicStar';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import MessageText1 from 'iconsax-react-nativejs/dist/esm/MessageText1';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Next from 'iconsax-react-nativejs/dist/esm/Next';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import Previous from 'iconsax-react-nativejs/dist/esm/Previous';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import QuoteUp from 'iconsax-react-nativejs/dist/esm/QuoteUp';
import Reserve from 'iconsax-react-nativejs/dist/esm/Reserve';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import Star1 from 'iconsax-react-nativejs/dist/esm/Star1';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import SunFog from 'iconsax-react-nativejs/dist/esm/SunFog';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import TrendUp from 'iconsax-react-nativejs/dist/esm/TrendUp';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import User from 'iconsax-react-nativejs/dist/esm/User';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';

/** Iconsax icons by meaning. Each is imported by path, because the package index is megabytes. */
export const ICONSAX_ICONS = {
  appearance: Brush2,
  archive: ArchiveBox,
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  away: SunFog,
  badge: Medal,
  bell: Notification,
  birthday: Cake,
  breathing: Wind,
  calendar: Calendar,
  call: Call,
  card: Card,
  chart: Chart2,
  chat: Messages2,
  chevronDown: ArrowDown2,
  chevronLeft: ArrowLeft2,
  chevronRight: ArrowRight2,
  chevronUp: ArrowUp2,
  child: EmojiHappy,
  clock: Clock,
  cloud: Cloud,
  code: Code,
  compass: Discover,
  crown: Crown1,
  document: DocumentText,
  download: ImportCurve,
  edit: Edit2,
  emotional: Heart,
  eye: Eye,
  eyeOff: EyeSlash,
  forbidden: Forbidden2,
  future: Flag,
  globe: Global,
  goal: Flag,
  grades: Teacher,
  heart: Heart,
  hierarchy: Hierarchy,
  home: Home2,
  idea: LampOn,
  info: InfoCircle,
  injured: Hospital,
  journal: Book1,
  key: Key,
  link: Link21,
  lock: Lock,
  mail: Sms,
  meal: Reserve,
  mental: LampCharge,
  moon: Moon,
  mute: VolumeSlash,
  next: Next,
  note: MessageText1,
  offline: CloudCross,
  pause: Pause,
  people: Profile2User,
  phone: Mobile,
  physical: Weight,
  play: Play,
  previous: Previous,
  quote: QuoteUp,
  refresh: ArrowRotateRight,
  rest: Coffee,
  routine: TaskSquare,
  search: SearchNormal1,
  send: Send2,
  share: ExportCurve,
  shield: ShieldTick,
  sick: Health,
  signIn: LoginCurve,
  signOut: LogoutCurve,
  sleep: Moon,
  sparkle: MagicStar,
  spiritual: Sun1,
  star: Star1,
  streak: Flash,
  success: TickCircle,
  sun: Sun1,
  support: Lifebuoy,
  sync: CloudChange,
  team: People,
  ticket: Ticket,
  training: Weight,
  trash: Trash,
  travel: Airplane,
  trendUp: TrendUp,
  trophy: Cup,
  undo: ArrowRotateLeft,
  unlock: Unlock,
  user: User,
  userAdd: UserAdd,
  userRemove: UserRemove,
  warning: Danger,
};
