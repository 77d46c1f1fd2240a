import { LinkRow } from '../../components/molecules/LinkRow';
import { RowList } from '../../components/molecules/RowList';
import { Section } from '../../components/molecules/Section';
import { TabPage } from '../../components/templates/Page';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { SLIDESHOW_SECONDS_RANGE, SPEECH_RATE_RANGE } from '../../domain/settings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { saveSettings } from '../../store/thunks/settings';
import { About } from './components/About';
import { LanguageRow } from './components/LanguageRow';
import { ResetRow } from './components/ResetRow';
import { StepperRow } from './components/StepperRow';

export function Settings() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const settings = useAppSelector(selectSettings);
  return (
    <TabPage title="Settings">
      <ScrollContent>
        <Section title="Speech and slideshow">
          <RowList>
            <StepperRow
              appearance={{ icon: 'gauge', tint: 'blue' }}
              title="Speech rate"
              caption={`${settings.speechRate}× speed`}
              value={settings.speechRate}
              range={SPEECH_RATE_RANGE}
              onChange={speechRate => dispatch(saveSettings({ speechRate }))}
            />
            <LanguageRow />
            <StepperRow
              appearance={{ icon: 'timer', tint: 'orange' }}
              title="Slideshow interval"
              caption={`${settings.slideshowSeconds} seconds`}
              value={settings.slideshowSeconds}
              range={SLIDESHOW_SECONDS_RANGE}
              onChange={slideshowSeconds => dispatch(saveSettings({ slideshowSeconds }))}
            />
          </RowList>
        </Section>
        <Section title="Your data">
          <RowList>
            <LinkRow
              appearance={{ icon: 'layers', tint: 'green' }}
              title="My Cards"
              caption="Add and edit your own cards"
              onPress={() => navigation.navigate('MyCards')}
            />
            <ResetRow />
          </RowList>
        </Section>
        <About />
      </ScrollContent>
    </TabPage>
  );
}
