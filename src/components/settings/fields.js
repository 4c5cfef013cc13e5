import { DEFAULT_WEIGHT_KG } from '@quickfire/domain';
import { TextField } from '../TextField';

export function WeightField(props) {
  return (
    <TextField
      label="Body weight"
      suffix="kg"
      hint={`For counting calories. Left blank, we use ${DEFAULT_WEIGHT_KG} kg.`}
      textVariant="title"
      inputMode="decimal"
      returnKeyType="done"
      {...props}
    />
  );
}

export function UsernameField(props) {
  return (
    <TextField
      label="Username"
      placeholder="username"
      icon="at"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
