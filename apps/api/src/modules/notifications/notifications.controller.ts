import { Body, Controller, Get, Put } from '@nestjs/common';
import {
  type NotificationPrefs,
  notificationPrefsSchema,
  type RegisterPushTokenInput,
  registerPushTokenSchema,
  type UpdatePrefsInput,
  updatePrefsSchema,
} from '@serambi/contracts/notifications';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { PreferencesService } from './preferences.service';
import { PushTokensService } from './push-tokens.service';

@Controller()
export class NotificationsController {
  constructor(
    private readonly preferences: PreferencesService,
    private readonly pushTokens: PushTokensService,
  ) {}

  @Get('prefs')
  @Endpoint({ actors: ['resident'], response: notificationPrefsSchema })
  getPrefs(@CurrentActor() actor: ResidentActor): Promise<NotificationPrefs> {
    return this.preferences.getPrefs(actor.id);
  }

  @Put('prefs')
  @Endpoint({ actors: ['resident'], response: notificationPrefsSchema })
  updatePrefs(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: updatePrefsSchema }) input: UpdatePrefsInput,
  ): Promise<NotificationPrefs> {
    return this.preferences.updatePrefs(actor.id, input);
  }

  @Put('devices/current/push-token')
  @Endpoint({ actors: ['resident'] })
  registerPushToken(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: registerPushTokenSchema }) input: RegisterPushTokenInput,
  ): Promise<void> {
    return this.pushTokens.registerToken(actor, input);
  }
}
