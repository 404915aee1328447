import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/useConfirm';
import {hasUnsavedCourses} from '../../domain/courses';
import {useCourses, useReplaceCourses} from '../../hooks/gpa/useCourses';
import {useGpaResults} from '../../hooks/gpa/useGpaResults';
import type {Course} from '../../models/records';

/**
 * Returns a function that replaces the calculator's courses, and resolves to whether it did. It
 * asks first unless a saved result holds the present courses.
 */
export function useConfirmedReplace(): (courses: readonly Course[]) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const presentCourses = useCourses();
  const results = useGpaResults();
  const replaceCourses = useReplaceCourses();

  return async courses => {
    const isAllowed =
      !hasUnsavedCourses(presentCourses, results) ||
      (await confirm({
        title: t('gpa.unsaved.title'),
        message: t('gpa.unsaved.message', {count: presentCourses.length}),
        confirmLabel: t(courses.length > 0 ? 'gpa.unsaved.replace' : 'gpa.unsaved.clear'),
        cancelLabel: t('gpa.unsaved.keep'),
        isDestructive: true,
      }));
    return isAllowed && replaceCourses(courses);
  };
}
