import { useState } from "react";
import MediaImage from "#shell/MediaImage";
import PhotoDialog from "#shell/PhotoDialog";
import Composer from "#src/components/molecules/messages/Composer/Composer.jsx";
import { useDraft, useSaveDraft, useToast } from "#src/store/device.js";
import { useEnqueueEntry } from "#src/store/outbox/hooks.js";
import { playSelectionHaptic } from "#src/utils/haptics.js";
import { describeProblem } from "#src/utils/problems.js";

/** The composer of `channel`. What is typed is a draft on the device until it is in the outbox. */
const DraftComposer = ({ channel, onSent }) => {
  const draftKey = `message:${channel.id}`;
  const { text = "", imageUrl } = useDraft(draftKey) ?? {};
  const saveDraft = useSaveDraft(draftKey);
  const enqueueEntry = useEnqueueEntry();
  const showToast = useToast();
  const [isAttaching, setIsAttaching] = useState(false);

  const updateDraft = (changes) => saveDraft((draft) => ({ ...draft, ...changes }));

  const sendDraft = async () => {
    const request = { type: "send", channelId: channel.id, text: text.trim(), imageUrl };
    const summary = { key: "messages.unsent.summary", params: { name: channel.title, text: request.text } };
    const enqueueing = enqueueEntry({ lane: "chat", kind: "message", request, summary });
    // Cleared at once, so that the next keystrokes start a new message.
    saveDraft(undefined);
    try {
      await enqueueing;
      playSelectionHaptic();
      onSent();
    } catch (problem) {
      saveDraft((draft) => ({ imageUrl, text: `${text}${draft?.text ?? ""}` }));
      showToast(describeProblem(problem), { tone: "danger" });
    }
  };

  return (
    <>
      <Composer
        text={text}
        imageUrl={imageUrl}
        Photo={MediaImage}
        onChange={updateDraft}
        onAttach={() => setIsAttaching(true)}
        onSend={sendDraft}
      />
      {isAttaching && (
        <PhotoDialog onAttach={(url) => updateDraft({ imageUrl: url })} onClose={() => setIsAttaching(false)} />
      )}
    </>
  );
};

export default DraftComposer;
