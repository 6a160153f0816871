import { useNavigation } from "expo-router";
import { useAction } from "#src/hooks/useAction.js";
import { useLayout } from "#src/theme/sizes.js";
import { useCreateChannel } from "./api.js";

/** Returns `showChannel(channelId)`, which leaves the list under the conversation. Without an id it shows the list. */
export const useShowChannel = () => {
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  return (channelId) => {
    const key = navigation.getState().routes.find((route) => route.name === "index")?.key;
    const routes =
      isDesktop || !channelId
        ? [{ key, name: "index", params: { channelId } }]
        : [
            { key, name: "index" },
            { name: "[id]", params: { id: channelId } },
          ];
    navigation.reset({ index: routes.length - 1, routes });
  };
};

/** Returns `showDirectChannel(userId)`, which creates the channel on first use. */
export const useShowDirectChannel = () => {
  const createChannel = useCreateChannel();
  const showChannel = useShowChannel();
  const [showDirectChannel] = useAction(async (userId) => {
    const channel = await createChannel({ type: "direct", memberIds: [userId] });
    showChannel(channel.id);
  });
  return showDirectChannel;
};
