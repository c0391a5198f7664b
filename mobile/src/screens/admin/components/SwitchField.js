import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';

export function SwitchField({ control, name, ...rowProps }) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
