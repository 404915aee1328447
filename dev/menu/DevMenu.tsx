import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {Modal, Pressable, ScrollView, View} from 'react-native';
import {AppText} from '../../src/components/AppText';
import {Button} from '../../src/components/Button';
import {ModalBackdrop} from '../ModalBackdrop';
import {BillingSection} from './BillingSection';
import {ClockSection} from './ClockSection';
import {LoginSection} from './LoginSection';
import {MailSection} from './MailSection';
import {PushSection} from './PushSection';
import type {SectionProps} from './sectionProps';

const queryClient = new QueryClient({defaultOptions: {queries: {retry: false, gcTime: 0}}});

export function DevMenu({services, restartApp}: SectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const sectionProps: SectionProps = {
    services,
    async restartApp() {
      await restartApp();
      setIsOpen(false);
    },
  };

  return (
    <QueryClientProvider client={queryClient}>
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/2 h-14 w-5 items-center justify-center rounded-l-lg bg-yellow">
        <AppText variant="caption" tone="ink" weight="bold" className="leading-[14px]">
          {'D\nE\nV'}
        </AppText>
      </Pressable>
      <Modal
        transparent
        aria-label="Dev menu"
        visible={isOpen}
        onRequestClose={() => setIsOpen(false)}>
        <ModalBackdrop>
          <View className="mx-auto my-16 w-11/12 max-w-[450px] flex-1 gap-3 rounded-3xl bg-page p-4">
            <ScrollView contentContainerStyle={{gap: 12}}>
              <MailSection {...sectionProps} />
              <LoginSection {...sectionProps} />
              <ClockSection {...sectionProps} />
              <PushSection {...sectionProps} />
              <BillingSection {...sectionProps} />
            </ScrollView>
            <Button label="Close the dev menu" onPress={() => setIsOpen(false)} />
          </View>
        </ModalBackdrop>
      </Modal>
    </QueryClientProvider>
  );
}
