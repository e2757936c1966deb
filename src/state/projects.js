export async function loadProjectCards(app) {
  app.projects.setState({ cards: await app.store.listProjects() });
}

async function readProject(app, projectId) {
  const [project] = await app.store.select("projects", "id", projectId);
  return project;
}

export function openProject(app, projectId) {
  return app.enqueueEdit(async () => {
    const records = {};
    for (const { id } of await app.store.select("captures", "projectId", projectId)) {
      records[id] = await app.store.readCapture(id);
    }
    app.projects.setState({ project: await readProject(app, projectId), records });
  });
}

export function closeProject(app) {
  app.projects.setState({ project: null, records: {} });
}

/** Returns the new project's id. */
export async function createProject(app, name) {
  const projectId = app.store.newId();
  const { unitSystem } = app.settings.getState();
  await app.store.save({ projectId }, (change) => change.insert("projects", { id: projectId, name, unitSystem }));
  return projectId;
}

/** Changes the open project's `name` or `unitSystem`. */
export async function changeProject(app, fields) {
  const projectId = app.projects.getState().project.id;
  await app.store.save({ projectId }, (change) => change.update("projects", projectId, fields));
  const project = await readProject(app, projectId);
  if (app.projects.getState().project?.id === projectId) app.projects.setState({ project });
}

export function deleteProject(app, projectId) {
  return app.enqueueEdit(async () => {
    const captures = await app.store.select("captures", "projectId", projectId);
    await app.store.deleteProject(projectId);
    for (const { id } of captures) app.jobs.getState()[id]?.cancel();
    await loadProjectCards(app);
  });
}
