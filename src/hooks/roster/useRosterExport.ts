import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {roundToTenths} from '../../domain/decimal';
import {filterRoster, getScoresByDate, sortByName} from '../../domain/roster';
import type {RosterAthlete} from '../../models/reports';
import type {Team} from '../../models/teams';
import {CSV_MIME_TYPE, type CsvCell, formatCsv} from '../../services/csv';
import {useToday} from '../clock/useClock';
import {showErrorToast} from '../errors/showErrorToast';
import {useServices} from '../session/useServices';

const COLUMNS = ['name', 'sport', 'level', 'teams', 'weeklyScore', 'streak', 'bestStreak'] as const;

function toScoreCell(score: number | null | undefined): CsvCell {
  return typeof score === 'number' ? roundToTenths(score) : null;
}

function formatRosterCsv(athletes: RosterAthlete[], teams: Team[]): string {
  // Athletes in different time zones can be on different dates.
  const dates = [...new Set(athletes.flatMap(athlete => [...getScoresByDate(athlete).keys()]))];
  dates.sort();
  const rows = sortByName(athletes).map(athlete => {
    const {displayName, sport, level, teamIds, summary} = athlete;
    const teamNames = teams.filter(team => teamIds.includes(team.id)).map(team => team.name);
    const scoresByDate = getScoresByDate(athlete);
    return [
      displayName,
      sport,
      t(`common.levels.${level}`),
      teamNames.join('; '),
      toScoreCell(summary.weeklyScore),
      summary.currentStreak,
      summary.bestStreak,
      ...dates.map(date => toScoreCell(scoresByDate.get(date))),
    ];
  });
  return formatCsv([...COLUMNS.map(column => t(`teams.export.${column}`)), ...dates], rows);
}

/** Returns a function that shares the scores of one team, or of everyone for null, as a CSV file. */
export function useRosterExport(
  athletes: RosterAthlete[],
  teams: Team[],
): (teamId: string | null) => void {
  const {sharing} = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: (teamId: string | null) =>
      sharing.shareFile({
        fileName: `fivefold-scores-${today}.csv`,
        mimeType: CSV_MIME_TYPE,
        content: formatRosterCsv(filterRoster(athletes, {teamId}), teams),
      }),
    onError: error => showErrorToast(error),
  }).mutate;
}
