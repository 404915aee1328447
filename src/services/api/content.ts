import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {LocalDate} from '../../models/calendar';
import type {DailyContent} from '../../models/content';

export async function fetchDailyContent(
  client: AxiosInstance,
  params: {startDate: LocalDate; endDate: LocalDate},
): Promise<DailyContent[]> {
  return (await client.get<Schemas['ContentResponse']>('/content', {params})).data.days;
}
