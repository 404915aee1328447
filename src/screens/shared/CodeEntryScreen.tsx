import {type ReactElement, type ReactNode, useState} from 'react';
import {Button} from '../../components/Button';
import {CodeInput} from '../../components/CodeInput';
import type {GlowHue} from '../../components/Glow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StepHeading} from '../../components/StepHeading';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import type {ApiErrorCode} from '../../services/api/client';

interface CodeEntryScreenProps {
  title: string;
  message: string;
  /** The input's accessible name. */
  label: string;
  hint?: string;
  submitLabel: string;
  length: number;
  mode: 'numeric' | 'alphanumeric';
  errorMessages: Partial<Record<ApiErrorCode, string>>;
  /** Called as soon as the code is complete. A rejection is shown under the input. */
  onSubmit: (code: string) => Promise<unknown>;
  onBack?: () => void;
  glow?: GlowHue;
  children?: ReactNode;
}

/** A screen that asks for one code. */
export function CodeEntryScreen(props: CodeEntryScreenProps): ReactElement {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitCode(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      await props.onSubmit(completeCode);
    } catch (error) {
      setErrorMessage(getErrorMessage(error, props.errorMessages));
    }
    setIsSubmitting(false);
  }

  return (
    <Screen
      glow={props.glow}
      header={<ScreenHeader onBack={props.onBack} />}
      footer={
        <Button
          label={props.submitLabel}
          isDisabled={code.length < props.length}
          isLoading={isSubmitting}
          onPress={() => void submitCode(code)}
        />
      }>
      <StepHeading title={props.title} message={props.message} />
      <CodeInput
        label={props.label}
        isLabelHidden
        hint={props.hint}
        mode={props.mode}
        length={props.length}
        autoFocus
        value={code}
        error={errorMessage}
        onChange={newCode => {
          setCode(newCode);
          setErrorMessage(undefined);
        }}
        onComplete={completeCode => void submitCode(completeCode)}
      />
      {props.children}
    </Screen>
  );
}
