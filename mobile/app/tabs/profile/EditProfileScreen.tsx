import { cleanLine, isFarTooLong, MAX_LABEL_LENGTH, textLength } from '@employee-leave/core/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormBody } from '@/components/form/FormBody';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Counter, TextField } from '@/components/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

import { AdminFacts } from './components/AdminFacts';
import { EditablePhoto } from './components/EditablePhoto';
import { PhoneField } from './components/PhoneField';
import { PhotoStatus } from './components/PhotoStatus';

const COUNTER_FROM = 80;

const discardQuestion = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved. A photo saves by itself, and is not discarded.',
  confirmLabel: 'Discard',
  dismissLabel: 'Keep editing',
};

export function EditProfileScreen() {
  const navigation = useNavigation();
  const phoneInput = useRef<TextInput>(null);
  const { submission, canSave, name, phone, discard } = useProfileForm(() => {
    // A slow save can end while a new photo is being cropped on top of this screen.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Profile' }));
    }
  });
  const nameLength = textLength(
    isFarTooLong(name.value, MAX_LABEL_LENGTH) ? name.value : cleanLine(name.value),
  );

  return (
    <Screen title="Edit profile" header="light" exit="close">
      <FormBody
        footer={<SubmitButton form={submission} label="Save changes" disabled={!canSave} />}
      >
        <View className="items-center gap-2">
          <EditablePhoto size={116} />
          <Text size="small" tone="soft" className="text-center">
            A photo saves by itself, without Save changes
          </Text>
          <PhotoStatus />
        </View>
        <TextField
          label="Display name"
          hint="Shown to your approver and colleagues"
          aside={
            nameLength >= COUNTER_FROM && <Counter length={nameLength} max={MAX_LABEL_LENGTH} />
          }
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInput.current?.focus()}
          {...name}
        />
        <PhoneField inputRef={phoneInput} onSubmit={submission.submit} {...phone} />
        <AdminFacts />
      </FormBody>
      <DiscardGuard
        active={submission.hasUnsavedChanges}
        status={submission.status}
        question={discardQuestion}
        onDiscard={discard}
      />
    </Screen>
  );
}
