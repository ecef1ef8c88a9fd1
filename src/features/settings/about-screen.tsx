import Constants from 'expo-constants';

import { Card, RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PrivacyPromises } from '../../widgets/privacy-promises';
import { CREDITS } from './credits';

export function AboutScreen() {
  const app = Constants.expoConfig;
  return (
    <Screen
      parent="/settings"
      title="About"
      subtitle={app ? `${app.name} ${app.version}` : undefined}
    >
      <Section title="The privacy promise">
        <PrivacyPromises />
      </Section>

      <Section title="Who wrote the texts">
        <Card style={{ gap: 10 }}>
          <Text>
            Scripture and the Church’s traditional prayers stand in their customary wording.
          </Text>
          <Text>
            The original texts were written by an AI model for this app. They include the lives of
            the saints, the dictionary, the novenas, the meditations, the examination of conscience,
            the guides and the quiz.
          </Text>
          <Text>
            They carry no imprimatur and may contain mistakes. In doubt, trust the Catechism and ask
            a priest.
          </Text>
        </Card>
      </Section>

      <Section title="Reading the commentaries">
        <Card>
          <Text>
            The commentaries are historical. They are of their time, and sometimes harsh toward Jews
            and toward other Christians. The Church’s present teaching governs.
          </Text>
        </Card>
      </Section>

      {Object.entries(CREDITS).map(([title, credits]) => (
        <Section key={title} title={title}>
          <RowCard>
            {credits.map((credit) => (
              <Row key={credit.title} {...credit} />
            ))}
          </RowCard>
        </Section>
      ))}
    </Screen>
  );
}
