import { Button } from '../button';
import { Label } from '../label';
import { Page } from '../page';

interface Answer {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  text?: string;
  yes: Answer;
  no: Answer;
}

export function Question({ title, text, yes, no }: Props) {
  return (
    <Page title={title}>
      {text && <Label color="muted">{text}</Label>}
      <Button main {...yes} />
      <Button {...no} />
    </Page>
  );
}
