import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Column from "#atoms/Column";
import { MINUTE_MS } from "#core/common/time.js";
import { getPeriod } from "#core/display/points.js";
import { POST_KINDS } from "#core/display/posts.js";
import ActionTiles from "#molecules/ActionTiles";
import ChoiceField from "#molecules/ChoiceField";
import QueryState from "#molecules/QueryState";
import MediaImage from "#shell/MediaImage";
import PhotoField from "#shell/PhotoField";
import Screen from "#shell/Screen";
import AwardDialog from "#src/components/molecules/display/AwardDialog/AwardDialog.jsx";
import DisplayBoard from "#src/components/molecules/display/DisplayBoard/DisplayBoard.jsx";
import LeaderboardList from "#src/components/molecules/display/LeaderboardList/LeaderboardList.jsx";
import PointEntriesDialog from "#src/components/molecules/display/PointEntriesDialog/PointEntriesDialog.jsx";
import PostDialog from "#src/components/molecules/display/PostDialog/PostDialog.jsx";
import PostList from "#src/components/molecules/display/PostList/PostList.jsx";
import ShiftReminderList from "#src/components/molecules/display/ShiftReminderList/ShiftReminderList.jsx";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useNow } from "#src/hooks/useNow.js";
import { useServices } from "#src/services/ServicesContext.js";
import PairedDevices from "#src/shell/display/PairedDevices/PairedDevices.jsx";
import { usePermission, useRestaurant } from "#src/store/session.js";
import {
  useAwardPoints,
  useLeaderboard,
  usePointEntries,
  usePosts,
  usePreviewFeed,
  useSavePost,
  useVoidPointEntry,
  useVoidPost,
} from "./api.js";
import { styles } from "./styles.js";

const SECTIONS = ["leaderboard", ...POST_KINDS, "shifts", "screens"];

/** The live board. It rotates and polls only while this screen is in front. */
const Preview = ({ restaurant }) => {
  const { t } = useTranslation();
  const { mediaStorage } = useServices();
  const isFocused = useIsFocused();
  const { data: feed, problem } = usePreviewFeed(restaurant.id, { skip: !isFocused, pollingInterval: MINUTE_MS });
  const getImageSource = (post) => ({ uri: mediaStorage.resolveUrl(post.imageUrl), cacheKey: post.imageId });
  return (
    <View role="region" aria-label={t("display.preview")} style={styles.bezel}>
      <View style={styles.preview}>
        {isFocused && (feed || problem) && (
          <DisplayBoard feed={feed} isOffline={Boolean(problem)} getImageSource={getImageSource} />
        )}
      </View>
    </View>
  );
};

const LeaderboardSection = ({ restaurant, currentPeriod, onAward }) => {
  const [period, setPeriod] = useState(currentPeriod);
  const [employeeId, setEmployeeId] = useState(null);
  const leaderboard = useLeaderboard({ nodeId: restaurant.id, period });
  const entries = usePointEntries({ nodeId: restaurant.id, period, employeeId }, { skip: !employeeId });
  const voidEntry = useVoidPointEntry();
  const canAddPeople = usePermission("people.edit");
  const leader = leaderboard.data?.find((candidate) => candidate.employeeId === employeeId);
  return (
    <>
      <LeaderboardList
        query={leaderboard}
        period={period}
        currentPeriod={currentPeriod}
        onChangePeriod={setPeriod}
        onSelect={setEmployeeId}
        onAward={onAward}
        onAddPeople={canAddPeople && (() => router.navigate("/people"))}
      />
      {leader && (
        <PointEntriesDialog
          leader={leader}
          query={entries}
          restaurant={restaurant}
          onVoid={voidEntry}
          onClose={() => setEmployeeId(null)}
        />
      )}
    </>
  );
};

const PostSection = ({ restaurant, kind, ...props }) => (
  <PostList
    query={usePosts({ nodeId: restaurant.id, kind })}
    kind={kind}
    restaurant={restaurant}
    Photo={MediaImage}
    onVoid={useVoidPost()}
    {...props}
  />
);

const ShiftSection = ({ restaurant }) => {
  const openSchedule = usePermission(["schedule.view", "schedule.edit"]) && (() => router.navigate("/schedule"));
  return (
    <QueryState query={usePreviewFeed(restaurant.id)}>
      {(feed) => <ShiftReminderList shifts={feed.shifts} restaurant={restaurant} onOpenSchedule={openSchedule} />}
    </QueryState>
  );
};

const DisplayManager = ({ restaurant }) => {
  const { t } = useTranslation();
  const currentPeriod = getPeriod(useNow(), restaurant);
  const team = useLeaderboard({ nodeId: restaurant.id, period: currentPeriod }).data ?? [];
  const nodeOptions = useNodeOptions();
  const awardPoints = useAwardPoints();
  const savePost = useSavePost();
  const [section, setSection] = useState("leaderboard");
  const [editedPost, setEditedPost] = useState(null);
  const [isAwarding, setIsAwarding] = useState(false);

  const startAward = () => {
    setSection("leaderboard");
    setIsAwarding(true);
  };
  const startPost = (kind) => {
    setSection(kind);
    setEditedPost({ kind });
  };
  const actions = [
    { icon: "trophy-outline", label: t("display.actions.award"), onPress: startAward },
    { icon: "star-outline", label: t("display.actions.recognize"), onPress: () => startPost("recognition") },
    { icon: "megaphone-outline", label: t("display.actions.announce"), onPress: () => startPost("announcement") },
    { icon: "tv-outline", label: t("display.actions.displayMode"), onPress: () => router.push("/tv") },
  ];
  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`display.sections.${value}`) }));

  return (
    <Column>
      <Preview restaurant={restaurant} />
      <ActionTiles actions={actions} />
      <ChoiceField
        label={t("display.section")}
        hideLabel
        options={sectionOptions}
        value={section}
        onChange={setSection}
      />
      {section === "leaderboard" && (
        <LeaderboardSection restaurant={restaurant} currentPeriod={currentPeriod} onAward={startAward} />
      )}
      {POST_KINDS.includes(section) && (
        <PostSection key={section} kind={section} restaurant={restaurant} team={team} onEdit={setEditedPost} />
      )}
      {section === "shifts" && <ShiftSection restaurant={restaurant} />}
      {section === "screens" && <PairedDevices kind="display" />}
      {isAwarding && (
        <AwardDialog restaurant={restaurant} team={team} onSave={awardPoints} onClose={() => setIsAwarding(false)} />
      )}
      {editedPost && (
        <PostDialog
          post={editedPost}
          restaurant={restaurant}
          team={team}
          nodeOptions={nodeOptions}
          PhotoField={PhotoField}
          onSave={savePost}
          onClose={() => setEditedPost(null)}
        />
      )}
    </Column>
  );
};

const DisplayManagerScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  return (
    <Screen title={t("navigation.display")} nodePicker="restaurant">
      <DisplayManager key={restaurant.id} restaurant={restaurant} />
    </Screen>
  );
};

export default DisplayManagerScreen;
