import { registerRootComponent } from 'expo';
import { Root } from '~/root';
import { startRunServices } from '~/services/run';

registerRootComponent(Root);
void startRunServices({ source: 'phone' });
