import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Column from "#atoms/Column";
import IconButton from "#atoms/IconButton";
import HeaderBar from "#molecules/HeaderBar";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import PairCodeForm from "#src/components/molecules/display/PairCodeForm/PairCodeForm.jsx";
import KioskDialog from "#src/components/molecules/time-clock/KioskDialog/KioskDialog.jsx";
import KioskMenu from "#src/components/molecules/time-clock/KioskMenu/KioskMenu.jsx";
import KioskRoster from "#src/components/molecules/time-clock/KioskRoster/KioskRoster.jsx";
import { useIsOnline } from "#src/store/device.js";
import { signOut } from "#src/store/sessionActions.js";
import { useKioskOutbox } from "./useKioskOutbox.js";
import { useKioskRoster } from "./useKioskRoster.js";
import { useKioskSession } from "./useKioskSession.js";
import { useScreenAwake } from "../tv/useScreenAwake.js";
import { useDevicePairing } from "../useDevicePairing.js";

const exitKiosk = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** Leaving the kiosk opens the app, so a user's session must not stay on a shared tablet. */
const SignedInWarning = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { status, user } = useSelector((state) => state.session);
  if (status !== "member") return null;
  return (
    <InlineMessage
      tone="warning"
      text={t("timeClock.kiosk.signedIn", { name: user.displayName })}
      action={{ label: t("timeClock.kiosk.signOut"), onPress: () => dispatch(signOut()) }}
    />
  );
};

const PairedKiosk = ({ token, onRevoked }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rosterQuery = useKioskRoster(token, onRevoked);
  const restaurant = rosterQuery.data?.restaurant;
  const outbox = useKioskOutbox(token, restaurant?.id);
  const session = useKioskSession({ token, roster: rosterQuery.data, outbox });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useScreenAwake(true);

  const openMenu = () => setIsMenuOpen(true);
  const unsentCount = outbox.unsentEntries.length;
  return (
    <Column gap={0} grow>
      <HeaderBar
        title={t("navigation.time-clock")}
        subtitle={restaurant?.name}
        trailing={
          <IconButton icon="ellipsis-horizontal" color="inverse" label={t("timeClock.kiosk.menu")} onPress={openMenu} />
        }
      />
      <QueryState query={rosterQuery}>
        {(roster) => (
          <KioskRoster roster={roster} onSelect={session.selectEmployee}>
            <SignedInWarning />
            {(!isOnline || unsentCount > 0) && (
              <InlineMessage
                tone="warning"
                icon="cloud-offline-outline"
                text={t("timeClock.kiosk.unsent", { count: unsentCount })}
                action={unsentCount > 0 && { label: t("sync.review"), onPress: openMenu }}
              />
            )}
          </KioskRoster>
        )}
      </QueryState>
      {session.employee && (
        <KioskDialog
          employee={session.employee}
          restaurant={restaurant}
          session={session}
          onClose={session.lockKiosk}
        />
      )}
      {isMenuOpen && (
        <KioskMenu
          entries={outbox.unsentEntries}
          timezone={restaurant?.timezone}
          onRetry={outbox.retryEntries}
          onExit={exitKiosk}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
};

const KioskScreen = () => {
  const { token, pairDevice, removeToken } = useDevicePairing("kiosk");
  if (token === undefined) return null;
  if (token === null) return <PairCodeForm kind="kiosk" onPair={pairDevice} onExit={exitKiosk} />;
  return <PairedKiosk token={token} onRevoked={removeToken} />;
};

export default KioskScreen;
