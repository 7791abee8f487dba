import type { DocumentPage, StoredFile } from '@vault/core';
import { countPages, findFile, isPicture } from '@vault/core/documents';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FlatList, Pressable } from 'react-native';
import { ActionSheet, getPressedOpacity, type SheetAction, SPACING, Text } from '../../ui';
import { CropDialog } from './crop-dialog';
import type { DraftContents, PageDraft } from './page-draft';
import { Thumbnail } from './thumbnail';

const TILE_SIZE = { width: 104, height: 136 };

/** The pages of a form. A tap on one offers what can be done with it. */
export function PageStrip({ contents: { pages, files }, draft }: { contents: DraftContents; draft: PageDraft }) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCropping, setIsCropping] = useState(false);
  const selectedPage = pages[selectedIndex];
  const selectedFile = findFile(files, selectedPage?.fileId);
  const isBusy = draft.progress !== undefined;

  function getLabel(index: number): string {
    const file = findFile(files, pages[index]?.fileId);
    return file && !isPicture(file) ? file.name : `Page ${countPages(pages.slice(0, index)) + 1}`;
  }

  function listActions(page: DocumentPage, file: StoredFile): SheetAction[] {
    const otherPages = pages.filter((other) => other !== page);
    const movePage = (index: number) =>
      draft.setPages([...otherPages.slice(0, index), page, ...otherPages.slice(index)]);
    const rotatePage = (rotationDegrees: number) => draft.transformPicture(page, file, { rotationDegrees });
    const actions: SheetAction[] = [];
    // A picture without a thumbnail could not be decoded.
    if (isPicture(file) && page.thumbnailFileId) {
      actions.push(
        { title: 'Turn left', icon: RotateCcw, onPress: () => rotatePage(270) },
        { title: 'Turn right', icon: RotateCw, onPress: () => rotatePage(90) },
        { title: 'Crop', icon: Crop, onPress: () => setIsCropping(true) },
        { title: 'Retake', icon: Camera, onPress: () => draft.scanPage(page) },
      );
    }
    if (page !== pages[0])
      actions.push({ title: 'Move earlier', icon: ArrowLeft, onPress: () => movePage(selectedIndex - 1) });
    if (page !== pages.at(-1))
      actions.push({ title: 'Move later', icon: ArrowRight, onPress: () => movePage(selectedIndex + 1) });
    return [...actions, { title: 'Remove', icon: Trash, tone: 'danger', onPress: () => draft.setPages(otherPages) }];
  }

  function selectPage(index: number): void {
    setSelectedIndex(index);
    setIsSheetOpen(true);
  }

  return (
    <>
      <FlatList
        horizontal
        data={pages}
        extraData={isBusy}
        keyExtractor={({ fileId }) => fileId}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACING.md }}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            disabled={isBusy}
            onPress={() => selectPage(index)}
            style={({ pressed }) => [{ width: TILE_SIZE.width, gap: SPACING.xs }, getPressedOpacity(pressed, isBusy)]}
          >
            <Thumbnail file={findFile(files, item.thumbnailFileId)} {...TILE_SIZE} resizeMode="contain" />
            <Text variant="label" align="center" numberOfLines={1}>
              {getLabel(index)}
            </Text>
          </Pressable>
        )}
      />
      <ActionSheet
        title={getLabel(selectedIndex)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={selectedPage && selectedFile ? listActions(selectedPage, selectedFile) : []}
      />
      {isCropping && selectedPage && selectedFile && (
        <CropDialog
          file={selectedFile}
          onCrop={(crop) => draft.transformPicture(selectedPage, selectedFile, { crop })}
          onClose={() => setIsCropping(false)}
        />
      )}
    </>
  );
}
