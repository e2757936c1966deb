export async function loadProjectCards(app) {
  app.projects.setState({ cards: await app.store.listProjects() });
}

export function openProject(app, projectId) {
  return app.enqueueEdit(async () => {
    const records = await app.store.readCapturesOf(projectId);
    const [project] = await app.store.select("projects", "id", projectId);
    app.projects.setState({ project, records });
  });
}

export function closeProject(app) {
  app.projects.setState({ project: null, records: {} });
}

/** Like `editCapture`, for what belongs to no capture. */
export async function editProject(app, projectId, edit) {
  const { result } = await app.enqueueEdit(() => app.store.save({ projectId }, edit));
  return result;
}

/** Returns the new project's id. */
export async function createProject(app, name) {
  const projectId = app.store.newId();
  const { unitSystem } = app.settings.getState();
  await editProject(app, projectId, (change) => change.insert("projects", { id: projectId, name, unitSystem }));
  return projectId;
}

/** Changes the open project's `name` or `unitSystem`. */
export async function changeProject(app, fields) {
  const projectId = app.projects.getState().project.id;
  await editProject(app, projectId, (change) => change.update("projects", projectId, fields));
  const { project } = app.projects.getState();
  if (project?.id === projectId) app.projects.setState({ project: { ...project, ...fields } });
}

export function deleteProject(app, projectId) {
  return app.enqueueEdit(async () => {
    const captures = await app.store.select("captures", "projectId", projectId);
    await app.store.deleteProject(projectId);
    closeProject(app);
    for (const { id } of captures) app.jobs.getState()[id]?.cancel();
    app.projects.setState(({ cards }) => ({ cards: cards.filter(({ id }) => id !== projectId) }));
  });
}
