// Imported one by one, since the package's root import adds every icon to the bundle.
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Bean from 'lucide-react-native/icons/bean';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Dna from 'lucide-react-native/icons/dna';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Microscope from 'lucide-react-native/icons/microscope';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Shield from 'lucide-react-native/icons/shield';
import Skull from 'lucide-react-native/icons/skull';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';

export const icons = {
  baby: Baby,
  bandage: Bandage,
  bean: Bean,
  bicepsFlexed: BicepsFlexed,
  bone: Bone,
  brain: Brain,
  chartColumn: ChartColumn,
  chartLine: ChartLine,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circle: Circle,
  circleCheck: CircleCheck,
  circleX: CircleX,
  clipboardCheck: ClipboardCheck,
  clock: Clock,
  compass: Compass,
  dna: Dna,
  droplet: Droplet,
  eye: Eye,
  flag: Flag,
  flame: Flame,
  flaskConical: FlaskConical,
  gauge: Gauge,
  grid3x3: Grid3x3,
  hand: Hand,
  heart: Heart,
  heartPulse: HeartPulse,
  house: House,
  image: Image,
  info: Info,
  languages: Languages,
  layers: Layers,
  lock: Lock,
  messageSquare: MessageSquare,
  microscope: Microscope,
  minus: Minus,
  pause: Pause,
  pencil: Pencil,
  personStanding: PersonStanding,
  play: Play,
  plus: Plus,
  rotateCcw: RotateCcw,
  route: Route,
  scissors: Scissors,
  search: Search,
  searchX: SearchX,
  settings: Settings,
  share2: Share2,
  shield: Shield,
  skull: Skull,
  sparkles: Sparkles,
  square: Square,
  squareCheck: SquareCheck,
  target: Target,
  timer: Timer,
  trash2: Trash2,
  trendingDown: TrendingDown,
  trendingUp: TrendingUp,
  triangleAlert: TriangleAlert,
  trophy: Trophy,
  utensils: Utensils,
  volume2: Volume2,
  volumeX: VolumeX,
  wind: Wind,
  x: X,
};

export type IconName = keyof typeof icons;
