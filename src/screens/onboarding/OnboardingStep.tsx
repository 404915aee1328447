import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {GlowHue} from '../../components/Glow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StepHeading} from '../../components/StepHeading';
import {WizardProgress} from '../../components/WizardProgress';

interface OnboardingStepProps {
  stepIndex: number;
  stepCount: number;
  onStepIndexChange: (stepIndex: number) => void;
  title: string;
  message: string;
  glow?: GlowHue;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of one step. Going back, by any button or gesture, returns to the previous step. */
export function OnboardingStep({
  stepIndex,
  stepCount,
  onStepIndexChange,
  title,
  message,
  children,
  ...screenProps
}: OnboardingStepProps): ReactElement {
  usePreventRemove(stepIndex > 0, () => onStepIndexChange(stepIndex - 1));
  return (
    <Screen
      // Each step starts scrolled to the top.
      key={stepIndex}
      {...screenProps}
      header={
        <ScreenHeader>
          <WizardProgress step={stepIndex + 1} stepCount={stepCount} />
        </ScreenHeader>
      }>
      <StepHeading title={title} message={message} />
      {children}
    </Screen>
  );
}
