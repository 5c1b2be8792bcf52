import { cleanLine, MAX_LABEL_LENGTH, textLength } from '@employee-leave/core/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { FormScreen } from '@/components/form/FormScreen';
import { Counter, TextField } from '@/components/form/TextField';
import { confirmSuccess } from '@/components/ui/Toast';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

import { AdminFacts } from './components/AdminFacts';
import { EditablePhoto } from './components/EditablePhoto';
import { PhoneField } from './components/PhoneField';
import { PhotoStatus } from './components/PhotoStatus';

const COUNTER_FROM = 80;

export function EditProfileScreen() {
  const navigation = useNavigation();
  const phoneInput = useRef<TextInput>(null);
  const { submission, name, phone, discard } = useProfileForm(() => {
    confirmSuccess('Profile saved');
    // A slow save can end while a new photo is being cropped on top of this screen.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Profile' }));
    }
  });
  const nameLength = textLength(cleanLine(name.value));

  return (
    <FormScreen
      title="Edit profile"
      form={submission}
      submitLabel="Save changes"
      submitDisabled={!submission.hasUnsavedChanges}
      onDiscard={discard}
    >
      <View className="items-center gap-2">
        <EditablePhoto size={116} />
        <PhotoStatus />
      </View>
      <TextField
        label="Display name"
        hint="Shown to your approver and colleagues"
        aside={nameLength >= COUNTER_FROM && <Counter length={nameLength} max={MAX_LABEL_LENGTH} />}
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
    </FormScreen>
  );
}
