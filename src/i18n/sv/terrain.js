export const terrain = {
  layoutHasNoArea: "Utsättningen omsluter ingen yta att schakta. Välj en rektangel eller en kontur.",
  sectionMissesDig: "Linjen går utanför schakten. Dra den tvärs över schakten.",
};
