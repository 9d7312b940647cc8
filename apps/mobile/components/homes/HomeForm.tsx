import type { ReactElement } from 'react';

import { MAX_HOME_NAME_LENGTH } from '../../lib/api/fieldLimits';
import { createTextSchema } from '../forms/fieldSchemas';
import { NameForm, type NameFormProps } from '../forms/NameForm';

const homeNameSchema = createTextSchema(MAX_HOME_NAME_LENGTH, 'Enter a name.');

export function HomeForm(props: Pick<NameFormProps, 'initialName' | 'onSubmit' | 'onDone'>): ReactElement {
  return <NameForm nameSchema={homeNameSchema} placeholder="Main house, lake cabin…" {...props} />;
}
