import { Icon } from './Icon';
import { Row } from './Row';

interface AddRowProps {
  label: string;
  /** Shown in place of the button when the list is full. */
  limitMessage?: string;
  onPress: () => void;
}

export function AddRow({ label, limitMessage, onPress }: AddRowProps) {
  if (limitMessage !== undefined) {
    return <Row title={limitMessage} titleVariant="secondary" titleColor="mutedText" />;
  }
  return (
    <Row
      title={label}
      titleVariant="bodyStrong"
      leading={<Icon name="add-circle" />}
      onPress={() => onPress()}
    />
  );
}
