import type {LucideIcon} from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import Atom from 'lucide-react-native/icons/atom';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import Brain from 'lucide-react-native/icons/brain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Candy from 'lucide-react-native/icons/candy';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ear from 'lucide-react-native/icons/ear';
import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Kayak from 'lucide-react-native/icons/kayak';
import Moon from 'lucide-react-native/icons/moon';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Percent from 'lucide-react-native/icons/percent';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Target from 'lucide-react-native/icons/target';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Weight from 'lucide-react-native/icons/weight';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

import type {Category, IconName} from '../../protocol/catalog';

export const CATALOG_ICONS: Record<IconName, LucideIcon> = {
  accessibility: Accessibility,
  activity: Activity,
  atom: Atom,
  baby: Baby,
  bed: Bed,
  'bell-ring': BellRing,
  bike: Bike,
  brain: Brain,
  'calendar-heart': CalendarHeart,
  candy: Candy,
  coffee: Coffee,
  droplet: Droplet,
  droplets: Droplets,
  dumbbell: Dumbbell,
  ear: Ear,
  egg: Egg,
  flame: Flame,
  'flower-2': Flower2,
  footprints: Footprints,
  gauge: Gauge,
  'glass-water': GlassWater,
  hand: Hand,
  headphones: Headphones,
  heart: Heart,
  'heart-pulse': HeartPulse,
  kayak: Kayak,
  moon: Moon,
  'mountain-snow': MountainSnow,
  percent: Percent,
  'person-standing': PersonStanding,
  pill: Pill,
  route: Route,
  ruler: Ruler,
  'scan-face': ScanFace,
  sparkles: Sparkles,
  stethoscope: Stethoscope,
  sun: Sun,
  syringe: Syringe,
  target: Target,
  'test-tube': TestTube,
  thermometer: Thermometer,
  timer: Timer,
  'trending-down': TrendingDown,
  'trending-up': TrendingUp,
  utensils: Utensils,
  'waves-ladder': WavesLadder,
  weight: Weight,
  wheat: Wheat,
  wind: Wind,
  wine: Wine,
  zap: Zap,
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  activity: Flame,
  heart: Heart,
  sleep: Moon,
  vitals: Activity,
  body: PersonStanding,
  nutrition: Utensils,
  mindfulness: Brain,
  cycle: Flower2,
  hearing: Ear,
  mobility: Footprints,
  workouts: Dumbbell,
};
