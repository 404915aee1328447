import type {IconName} from '../../components/Icon';
import type {SessionId} from '../../domain/guidedSessions';
import type {FillName} from '../../theme/colors';

export const SESSION_ICONS: Record<SessionId, {icon: IconName; color: FillName}> = {
  beforeGame: {icon: 'streak', color: 'peach'},
  afterMistake: {icon: 'next', color: 'sky'},
  onBench: {icon: 'team', color: 'mint'},
  pressureMoment: {icon: 'trophy', color: 'yellow'},
  afterLoss: {icon: 'cloud', color: 'sky'},
  injured: {icon: 'injured', color: 'rose'},
  toughFeedback: {icon: 'chat', color: 'peach'},
  slump: {icon: 'trendUp', color: 'lime'},
  beforeExam: {icon: 'grades', color: 'yellow'},
  tooMuch: {icon: 'compass', color: 'mint'},
  bedtime: {icon: 'moon', color: 'lavender'},
  butterflies: {icon: 'sparkle', color: 'spiritual'},
  coolDown: {icon: 'water', color: 'sky'},
  notYet: {icon: 'idea', color: 'lime'},
};
