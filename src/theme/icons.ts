// Imported one by one, since the package's root import adds every icon to the bundle.
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Bean from 'lucide-react-native/icons/bean';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Compass from 'lucide-react-native/icons/compass';
import Dna from 'lucide-react-native/icons/dna';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Layers from 'lucide-react-native/icons/layers';
import Microscope from 'lucide-react-native/icons/microscope';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Skull from 'lucide-react-native/icons/skull';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';

export const icons = {
  baby: Baby,
  bandage: Bandage,
  bean: Bean,
  bicepsFlexed: BicepsFlexed,
  bone: Bone,
  brain: Brain,
  compass: Compass,
  dna: Dna,
  droplet: Droplet,
  eye: Eye,
  flaskConical: FlaskConical,
  grid3x3: Grid3x3,
  hand: Hand,
  heartPulse: HeartPulse,
  layers: Layers,
  microscope: Microscope,
  personStanding: PersonStanding,
  route: Route,
  scissors: Scissors,
  search: Search,
  settings: Settings,
  shield: Shield,
  skull: Skull,
  utensils: Utensils,
  wind: Wind,
};

export type IconName = keyof typeof icons;
