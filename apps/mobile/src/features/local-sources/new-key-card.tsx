import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services';
import { Card, Chip, CodeFrame, makeStyles, Note, Text } from '../../ui';
import { SHELLS, TOOLS, recipeFor, type Shell, type Tool } from './recipes';

/** The one showing of a key, with a ready command for each way to use it. */
export function NewKeyCard({ secret }: { secret: string }): ReactElement {
  const styles = useStyles();
  const { platform } = useServices();
  const [tool, setTool] = useState<Tool>('LM Studio');
  const [shell, setShell] = useState<Shell>('macOS or Linux');
  const server = platform.server.get();
  const recipe = recipeFor(tool, shell, { server, key: secret });

  return (
    <Card style={styles.card}>
      <View role="status">
        <Text variant="strong">Copy your new key now</Text>
        <Note>It is shown only once.</Note>
      </View>
      <Copyable title="Key" text={secret} />
      <Copyable title="Endpoint" text={`${server}/push`} />
      <View>
        <Choice label="Tool" options={TOOLS} chosen={tool} onChoose={setTool} />
        <Choice label="System" options={SHELLS} chosen={shell} onChoose={setShell} />
      </View>
      <Copyable title={recipe.title} text={recipe.command} />
      <Note>{recipe.hint}</Note>
    </Card>
  );
}

function Copyable({ title, text }: { title: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <CodeFrame title={title} copy={{ text, label: `Copy ${title.toLowerCase()}` }}>
      <Text variant="code" selectable style={styles.code}>
        {text}
      </Text>
    </CodeFrame>
  );
}

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  onChoose(option: NoInfer<Option>): void;
}

function Choice<Option extends string>({
  label,
  options,
  chosen,
  onChoose,
}: ChoiceProps<Option>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === chosen}
          label={option}
          selected={option === chosen}
          onPress={() => onChoose(option)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: { gap: 10, borderColor: colors.primary },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  code: { padding: 12 },
}));
