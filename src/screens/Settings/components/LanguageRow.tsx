import { useState } from 'react';
import { LinkRow } from '../../../components/molecules/LinkRow';
import { PickerSheet } from '../../../components/organisms/PickerSheet';
import { getById } from '../../../domain/collections';
import { SPEECH_LANGUAGES } from '../../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors';
import { saveSettings } from '../../../store/thunks/settings';

export function LanguageRow() {
  const dispatch = useAppDispatch();
  const { speechLanguage } = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        appearance={{ icon: 'languages', tint: 'purple' }}
        title="Voice language"
        caption={getById(SPEECH_LANGUAGES, speechLanguage).title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Voice language"
          options={SPEECH_LANGUAGES}
          selectedId={speechLanguage}
          onSelect={id => dispatch(saveSettings({ speechLanguage: id }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
