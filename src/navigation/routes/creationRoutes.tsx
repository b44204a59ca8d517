import { CommonActions, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DescribeScreen } from '../../screens/DescribeScreen';
import { DraftScreen } from '../../screens/DraftScreen';
import { NewFormScreen } from '../../screens/NewFormScreen';
import { PasteQuestionsScreen } from '../../screens/PasteQuestionsScreen';
import { TemplateScreen } from '../../screens/TemplateScreen';
import { Stack, type RouteParams, type RouteProps } from '../stack';

/** Replaces the creation screens with the Editor, so that Back leads to Home. */
function openCreatedForm(
  navigation: Pick<NavigationProp<RouteParams>, 'dispatch'>,
  formId: string,
): void {
  navigation.dispatch(state =>
    CommonActions.reset({
      index: 1,
      routes: [
        { name: 'Home', key: state.routes[0]?.key },
        { name: 'Editor', params: { formId } },
      ],
    }),
  );
}

function NewFormRoute({ navigation }: RouteProps<'NewForm'>): ReactNode {
  return (
    <NewFormScreen
      onBack={navigation.goBack}
      onDescribe={() => navigation.navigate('Describe')}
      onPasteQuestions={() => navigation.navigate('PasteQuestions')}
      onOpenTemplate={templateId =>
        navigation.navigate('Template', { templateId })
      }
      onCreated={formId => openCreatedForm(navigation, formId)}
    />
  );
}

function TemplateRoute({
  navigation,
  route,
}: RouteProps<'Template'>): ReactNode {
  return (
    <TemplateScreen
      templateId={route.params.templateId}
      onBack={navigation.goBack}
      onCreated={formId => openCreatedForm(navigation, formId)}
    />
  );
}

function DescribeRoute({ navigation }: RouteProps<'Describe'>): ReactNode {
  return (
    <DescribeScreen
      onBack={navigation.goBack}
      onDrafted={draft =>
        navigation.navigate('Draft', {
          draft,
          unparsedLines: [],
          ambiguousOptions: [],
        })
      }
    />
  );
}

function PasteQuestionsRoute({
  navigation,
}: RouteProps<'PasteQuestions'>): ReactNode {
  return (
    <PasteQuestionsScreen
      onBack={navigation.goBack}
      onParsed={parsed => navigation.navigate('Draft', parsed)}
    />
  );
}

function DraftRoute({ navigation, route }: RouteProps<'Draft'>): ReactNode {
  return (
    <DraftScreen
      initialDraft={route.params.draft}
      initialUnparsedLines={route.params.unparsedLines}
      ambiguousOptions={route.params.ambiguousOptions}
      onBack={navigation.goBack}
      onCreated={formId => openCreatedForm(navigation, formId)}
    />
  );
}

export const creationRoutes = (
  <Stack.Group>
    <Stack.Screen name="NewForm" component={NewFormRoute} />
    <Stack.Screen name="Template" component={TemplateRoute} />
    <Stack.Screen name="Describe" component={DescribeRoute} />
    <Stack.Screen name="PasteQuestions" component={PasteQuestionsRoute} />
    <Stack.Screen name="Draft" component={DraftRoute} />
  </Stack.Group>
);
