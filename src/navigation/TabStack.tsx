import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { CardEditor } from '../screens/CardEditor';
import { ChapterDetail } from '../screens/ChapterDetail';
import { ChapterProgress } from '../screens/ChapterProgress';
import { CountedCards } from '../screens/CountedCards';
import { MyCards } from '../screens/MyCards';
import { Ranking } from '../screens/Ranking';
import { Study } from '../screens/Study';
import { TestHistory } from '../screens/TestHistory';
import { TestResults } from '../screens/TestResults';
import type { StackParams } from '../types/routes';
import type { TabDefinition } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({ tab }: { tab: TabDefinition }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        title: 'Osteon',
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Stack.Screen name={tab.name} component={tab.rootScreen} />
      <Stack.Screen name="ChapterDetail" component={ChapterDetail} />
      <Stack.Screen name="ChapterProgress" component={ChapterProgress} />
      <Stack.Screen name="Study" component={Study} />
      <Stack.Screen name="TestResults" component={TestResults} />
      <Stack.Screen name="TestHistory" component={TestHistory} />
      <Stack.Screen name="Ranking" component={Ranking} />
      <Stack.Screen name="CountedCards" component={CountedCards} />
      <Stack.Screen name="MyCards" component={MyCards} />
      <Stack.Screen name="CardEditor" component={CardEditor} />
    </Stack.Navigator>
  );
}
