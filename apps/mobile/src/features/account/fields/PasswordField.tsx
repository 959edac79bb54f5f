import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { t } from '../../../i18n';

export function PasswordField(field: TextFieldProps): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      variant="plain"
      tone="muted"
      icon={isShown ? EyeOff : Eye}
      label={t(isShown ? 'account.password.hide' : 'account.password.show')}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      button={toggle}
      {...field}
    />
  );
}
