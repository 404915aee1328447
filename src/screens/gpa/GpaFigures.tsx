import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {LiveRegion} from '../../components/LiveRegion';
import {calculateGpa, formatGpa, type GradedCourse} from '../../domain/gpa';

const GPA_KINDS = ['unweightedGpa', 'weightedGpa'] as const;

/** The unweighted and the weighted GPA of `courses`, side by side. */
export function GpaFigures({courses}: {courses: readonly GradedCourse[]}): ReactElement {
  const {t} = useTranslation();
  const gpa = calculateGpa(courses);
  return (
    <LiveRegion className="flex-row">
      {GPA_KINDS.map((kind, index) => (
        <View
          key={kind}
          role="group"
          accessible
          aria-label={`${t(`gpa.${kind}`)}: ${formatGpa(gpa?.[kind])}`}
          className="flex-1 items-center border-divider"
          style={{borderLeftWidth: index > 0 ? 1 : 0}}>
          <AppText variant="display">{formatGpa(gpa?.[kind])}</AppText>
          <AppText tone="secondary" maxFontSizeMultiplier={1.4}>
            {t(`gpa.${kind}`)}
          </AppText>
        </View>
      ))}
    </LiveRegion>
  );
}
