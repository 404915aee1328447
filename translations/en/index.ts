import auth from './auth.json';
import billing from './billing.json';
import checkIn from './checkIn.json';
import common from './common.json';
import connections from './connections.json';
import errors from './errors.json';
import families from './families.json';
import fuel from './fuel.json';
import goals from './goals.json';
import gpa from './gpa.json';
import habits from './habits.json';
import journal from './journal.json';
import mindset from './mindset.json';
import notes from './notes.json';
import onboarding from './onboarding.json';
import phone from './phone.json';
import progress from './progress.json';
import reminders from './reminders.json';
import roster from './roster.json';
import routines from './routines.json';
import seasons from './seasons.json';
import settings from './settings.json';
import teams from './teams.json';
import today from './today.json';
import training from './training.json';
import validation from './validation.json';

export const en = {
  auth,
  billing,
  checkIn,
  common,
  connections,
  errors,
  families,
  fuel,
  goals,
  gpa,
  habits,
  journal,
  mindset,
  notes,
  onboarding,
  phone,
  progress,
  reminders,
  roster,
  routines,
  seasons,
  settings,
  teams,
  today,
  training,
  validation,
};
